import { readableName } from '@/lib/gallery/media'

const createdAt = new Date(2027, 0, 6, 14, 3, 22).toISOString()
const nameFor = (deviceName: string) => readableName({ kind: 'clip', deviceName, createdAt })

test.each([
  ['Front door', 'Front door '],
  ['../Front <b>door</b>: 1/2', 'Front door 1-2 '],
  ['  玄関 📲\n', '玄関 📲 '],
  ['👨‍👩‍👧 room', '👨‍👩‍👧 room '],
  ['..\\..\\yard', 'yard '],
  ['.hidden', 'hidden '],
  ['con.yard', 'con-yard '],
  ['NUL', 'NUL '],
  ['100% #1?', '100 1 '],
  ['gate\u202e4pm.exe', 'gate4pm.exe '],
  ['half \ud83d', 'half '],
  ['///', ''],
])('%j gives %j', (deviceName, start) => {
  expect(nameFor(deviceName)).toBe(`${start}2027-01-06 14.03.22.mp4`)
})

test('the longest name fits a file system', () => {
  expect(Buffer.byteLength(nameFor('📲'.repeat(300)))).toBeLessThanOrEqual(255)
})
