import { asFailure, type Finding } from '../doctor/finding'
import { planChecks, type DoctorOptions } from '../doctor/plan'

const VERDICT_WIDTH = 6

/** Runs every check at once, and prints them in order. */
export async function runDoctor(options: DoctorOptions) {
  const running = planChecks(options).map(({ title, run }) => ({
    title,
    result: run().catch(asFailure),
  }))
  const all: Finding[] = []
  for (const { title, result } of running) {
    console.log(title)
    const findings = await result
    console.log(`${findings.map(format).join('\n')}\n`)
    all.push(...findings)
  }
  const count = (wanted: string) => all.filter(({ verdict }) => verdict === wanted).length
  console.log(`${count('fail')} failed, ${count('warn')} to improve, ${count('skip')} not checked`)
  if (count('fail') > 0) process.exitCode = 1
}

function format({ verdict, text, advice }: Finding) {
  const line = `  ${(verdict === 'fail' ? 'FAIL' : verdict).padEnd(VERDICT_WIDTH)}${text}`
  return advice ? `${line}\n  ${' '.repeat(VERDICT_WIDTH)}${advice}` : line
}
