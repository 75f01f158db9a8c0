import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';

import { REMINDER_SOUNDS } from '@/domain/reminder';
import withReminderResources from '@/plugins/withReminderResources';

const BUNDLED_SOUNDS = REMINDER_SOUNDS.filter((sound) => sound !== 'default' && sound !== 'silent');
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const projectRoot = mkdtempSync(join(tmpdir(), 'kinpulse-plugin-'));

function readProjectFile(path: string) {
  return readFileSync(join(projectRoot, path));
}

function applyPlugin() {
  const config = { name: 'HelloWorld', slug: 'hello-world', _internal: { projectRoot } };
  return compileModsAsync(withReminderResources(config), { projectRoot });
}

beforeAll(async () => {
  // The native projects that `expo prebuild` starts from.
  execFileSync('tar', ['-xzf', 'node_modules/expo/template.tgz', '-C', projectRoot, '--strip-components=1']);
  cpSync('assets', join(projectRoot, 'assets'), { recursive: true });
  await applyPlugin();
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe.each(BUNDLED_SOUNDS)('the sound %s', (sound) => {
  const content = readFileSync(`assets/sounds/${sound}.wav`);

  it('is shorter than the 30 seconds that iOS allows', () => {
    const bytesPerSecond = content.readUInt32LE(28);
    expect(content.length / bytesPerSecond).toBeLessThan(30);
  });

  it.each([`${RESOURCE_DIRECTORY}/raw`, 'ios/HelloWorld'])('is copied to %s', (directory) => {
    expect(readProjectFile(`${directory}/${sound}.wav`).equals(content)).toBe(true);
  });

  it('is a resource of the Xcode target', () => {
    expect(readProjectFile('ios/HelloWorld.xcodeproj/project.pbxproj').toString()).toContain(
      `${sound}.wav in Resources`,
    );
  });

  it('is kept by resource shrinking', () => {
    expect(readProjectFile(`${RESOURCE_DIRECTORY}/raw/reminder_keep.xml`).toString()).toContain(
      `@raw/${sound}`,
    );
  });
});

it('adds the Android notification icon', () => {
  expect(existsSync(join(projectRoot, RESOURCE_DIRECTORY, 'drawable-xxxhdpi/notification_icon.png'))).toBe(
    true,
  );
});

it('adds the entitlement for time-sensitive notifications', () => {
  expect(readProjectFile('ios/HelloWorld/HelloWorld.entitlements').toString()).toContain('time-sensitive');
});

it('leaves the Xcode project unchanged on a second run', async () => {
  const expected = readProjectFile('ios/HelloWorld.xcodeproj/project.pbxproj').toString();
  await applyPlugin();
  expect(readProjectFile('ios/HelloWorld.xcodeproj/project.pbxproj').toString()).toBe(expected);
});
