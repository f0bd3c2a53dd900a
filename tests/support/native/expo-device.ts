import { phoneCamera } from "./expo-camera"

export const hasPlatformFeatureAsync = async () => phoneCamera.hasTorch
