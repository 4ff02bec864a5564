export const getLocales = jest.fn(() => [{ languageCode: 'en', regionCode: 'US' }])
export const getCalendars = () => [{ firstWeekday: 1 }]
