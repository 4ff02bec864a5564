import { casings, garbled, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { pressDetector } from '../../src/source/onvif/presses'

const TOPICS = ['tns1:RuleEngine/MyRuleDetector/Visitor', 'tns1:Device/tnsx:Trigger/DigitalInput']

function notification(topic, source, state) {
  const item = (Value) => ({ simpleItem: { $: { Value } } })
  return { topic: { _: topic }, message: { message: { source: item(source), data: item(state) } } }
}

test('a press is each time that one of the buttons goes from up to down', () => {
  const spellings = fc.constantFrom([false, true], [0, 1], ['Inactive', 'Active'])
  const steps = fc.array(fc.record({ button: fc.nat(2), isDown: fc.boolean() }))
  const topics = fc.constantFrom(...TOPICS)
  holds(
    fc.property(topics, casings, spellings, steps, (topic, recase, [up, down], changes) => {
      const isPress = pressDetector()
      const held = []
      for (const { button, isDown } of changes) {
        const news = notification(`\n ${recase(topic)}\n`, button, isDown ? down : up)
        expect(isPress(news)).toBe(isDown && !held[button])
        held[button] = isDown
      }
    })
  )
})

test('a notification of any other shape is no press', () => {
  const odd = fc.anything({ withNullPrototype: true, maxDepth: 2 })
  const releases = fc
    .tuple(fc.oneof(odd, garbled(...TOPICS)), odd)
    .map(([topic, source]) => notification(topic, source, false))
  holds(fc.property(fc.oneof(odd, releases), (news) => pressDetector()(news) === false))
})
