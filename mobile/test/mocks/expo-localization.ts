export const getLocales = jest.fn(() => [{ languageCode: 'en', regionCode: 'US' }])
