import { buffers, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { AccessUnitReader, nalType } from '../../src/media/access-units'
import { joinNals, splitNals } from '../../src/media/nal'
import { parseSps } from '../../src/media/sps'
import { makePictures } from '../support/clips'

const units = fc.array(buffers(80, 1))

test('joined NAL units split into the same ones', () => {
  const property = fc.property(
    units,
    (nals) => void expect(splitNals(joinNals(nals))).toEqual(nals)
  )
  holds(property)
})

test('broken NAL units throw nothing', () => {
  const property = fc.property(units, fc.constantFrom(1, 5, 6, 7, 8), (nals, type) => {
    const typed = nals.map((nal) => Buffer.from([type, ...nal]))
    for (const codec of ['h264', 'hevc'] as const) {
      expect(() => new AccessUnitReader(codec).read([...typed, ...nals])).not.toThrow()
    }
  })
  holds(property, 500)
})

test.for([
  ['-profile:v baseline', { width: 322, height: 180, usable: true, reorderDepth: 0 }],
  ['-bf 3 -x264-params cqm=jvt:nal-hrd=vbr -maxrate 1M -bufsize 1M', { reorderDepth: 2 }],
  ['-color_range pc -colorspace bt709 -bf 1', { usable: true, reorderDepth: 1 }],
  ['-pix_fmt yuv422p', { width: 322, height: 180, usable: false }],
  ['-pix_fmt yuv420p10le', { usable: false }],
  ['-flags +ildct', { height: 180, usable: false }],
  ['-vf setsar=12/11', { usable: false }],
])('the SPS of %s is read', async ([options, expected]) => {
  const [{ nals }] = await makePictures({ size: '322x180', seconds: 0.3, options })
  expect(parseSps(nals.find((nal) => nalType('h264', nal) === 7))).toMatchObject(expected)
})

test('a format lasts while its parameter sets are only repeated', async () => {
  const [[first], [other]] = await Promise.all(
    ['320x180', '160x90'].map((size) => makePictures({ size }))
  )
  const reader = new AccessUnitReader('h264')
  const { format, data } = reader.read(first.nals)
  expect(format.parameterSets.map((nal) => nalType('h264', nal))).toEqual([7, 8])
  expect(splitNals(data).map((nal) => nalType('h264', nal))).not.toContain(7)
  expect(reader.read(first.nals).format).toBe(format)
  expect(reader.read(other.nals).format).toMatchObject({ width: 160, height: 90 })
})
