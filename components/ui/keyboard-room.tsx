import type { ReactNode } from "react"
import { KeyboardAvoidingView } from "react-native"

/**
 * Ends where the keyboard begins. Android needs this too, since an edge-to-edge window is not
 * resized. It measures from its parent, so that must start at the top of the screen.
 */
export function KeyboardRoom({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  )
}
