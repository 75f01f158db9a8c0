import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import { join, parse, relative } from 'node:path';

import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withXcodeProject,
} from 'expo/config-plugins';

const SOUND_DIRECTORY = 'assets/sounds';
/** 96 px, which is 24 dp at the highest density. Android scales it down for the others. */
const ICON_PATH = 'assets/notification-icon.png';
const ICON_RESOURCE = 'notification_icon';

function listSoundFiles(projectRoot: string): string[] {
  return readdirSync(join(projectRoot, SOUND_DIRECTORY)).filter((fileName) => fileName.endsWith('.wav'));
}

/** Notifee finds resources by name at run time, so resource shrinking would remove them without this rule. */
function buildKeepRule(soundFiles: string[]): string {
  const resources = [
    `@drawable/${ICON_RESOURCE}`,
    ...soundFiles.map((fileName) => `@raw/${parse(fileName).name}`),
  ];
  return `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="${resources.join()}" />\n`;
}

const withAndroidResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = join(platformProjectRoot, 'app/src/main/res');
      const soundFiles = listSoundFiles(projectRoot);
      cpSync(
        join(projectRoot, ICON_PATH),
        join(resourceDirectory, 'drawable-xxxhdpi', `${ICON_RESOURCE}.png`),
      );
      for (const fileName of soundFiles) {
        cpSync(join(projectRoot, SOUND_DIRECTORY, fileName), join(resourceDirectory, 'raw', fileName));
      }
      writeFileSync(join(resourceDirectory, 'raw', 'reminder_keep.xml'), buildKeepRule(soundFiles));
      return modConfig;
    },
  ]);

const withIosSounds: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    for (const fileName of listSoundFiles(projectRoot)) {
      const destination = join(platformProjectRoot, groupName, fileName);
      cpSync(join(projectRoot, SOUND_DIRECTORY, fileName), destination);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project: modConfig.modResults,
        filepath: relative(platformProjectRoot, destination),
        groupName,
        isBuildFile: true,
      });
    }
    return modConfig;
  });

/** Lets reminders through a Focus, such as Sleep. */
const withTimeSensitiveNotifications: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return modConfig;
  });

/** Adds what reminders need to the native projects: the sounds, Android's icon and an iOS entitlement. */
const withReminderResources: ConfigPlugin = (config) =>
  withTimeSensitiveNotifications(withIosSounds(withAndroidResources(config)));

export default withReminderResources;
