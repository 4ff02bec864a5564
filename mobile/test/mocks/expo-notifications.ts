export const AndroidImportance = { HIGH: 6 }
export const getPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }))
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }))
export const setNotificationChannelAsync = jest.fn(async () => null)
