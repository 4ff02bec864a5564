import { typedTimeSchema } from '@/lib/devices/settings/typed-time'

test.each([
  ['09:00', ['9', '09', '9:00', ' 9.00 ', '900', '0900', '9am', '9 A.M.', '9h', '９：００']],
  ['18:30', ['18:30', '1830', '18h30', '18,30', '6:30 pm', '6:30 p. m.', '630p']],
  ['00:00', ['0', '24:00', '12 am']],
  ['12:00', ['12', '12pm']],
  [undefined, ['', '25', '24:01', '9:60', '9:5', '13 pm', '0 am', 'noonish', '-1']],
])('%s comes of %j', (time, typings) => {
  expect(typings.map((text) => typedTimeSchema.safeParse(text).data)).toEqual(
    typings.map(() => time)
  )
})
