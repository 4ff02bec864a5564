#!/usr/bin/env node
import { reportFailure } from './failure'
import { createProgram } from './program'
import { checkSettingNames } from './setting-names'
import { loadSettingsFile } from './settings-file'

try {
  const places = loadSettingsFile()
  const program = createProgram()
  checkSettingNames(program, places)
  await program.parseAsync()
} catch (error) {
  reportFailure(error)
}
