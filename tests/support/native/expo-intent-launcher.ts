/** Resolves when the other app returns; 0 is Android's code for a cancelled activity. */
export const startActivityAsync = jest.fn(async () => ({ resultCode: 0 }))
