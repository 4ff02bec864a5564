import { existsSync, readFileSync } from 'node:fs'
import type { Page } from '@playwright/test'

const RATE = 8000
const SAMPLE_BYTES = 2

declare global {
  interface Window {
    microphones: MediaStreamTrack[]
    voice: { loudness: AudioParam }
  }
}

/**
 * Makes a tone the page's microphone. The browser still asks its fake device for permission, but
 * that device's sound is not used, because noise suppression removes a steady tone.
 */
export function speakTone(page: Page, hertz: number) {
  return page.addInitScript((frequency) => {
    window.microphones = []
    const ask = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      for (const track of (await ask(constraints)).getTracks()) track.stop()
      const context = new AudioContext()
      const tone = new OscillatorNode(context, { frequency })
      const gain = new GainNode(context, { gain: 0.3 })
      const destination = context.createMediaStreamDestination()
      tone.connect(gain).connect(destination)
      tone.start()
      window.voice = { loudness: gain.gain }
      window.microphones.push(...destination.stream.getTracks())
      return destination.stream
    }
  }, hertz)
}

export function openMicrophones(page: Page) {
  return page.evaluate(
    () => window.microphones.filter((track) => track.readyState === 'live').length
  )
}

/** The last samples that `--speaker file:PATH` wrote. */
export function lastSamples(file: string, ms: number) {
  const bytes = existsSync(file) ? readFileSync(file) : Buffer.of()
  const total = Math.floor(bytes.length / SAMPLE_BYTES)
  const count = Math.min(total, (ms * RATE) / 1000)
  return Array.from({ length: count }, (_, index) =>
    bytes.readInt16LE((total - count + index) * SAMPLE_BYTES)
  )
}

/** The amplitude of one pitch in the samples, from 0 to 1. */
export function levelAt(samples: number[], hertz: number) {
  const step = (2 * Math.PI * hertz) / RATE
  const along = (wave: (angle: number) => number) =>
    samples.reduce((sum, sample, index) => sum + sample * wave(index * step), 0)
  return (2 * Math.hypot(along(Math.sin), along(Math.cos))) / (samples.length || 1) / 2 ** 15
}
