/** All that can be checked of the phone builds without Apple's and Google's SDKs. */
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { cleanUp, ROOT, tempDir } from '../server/test/support/machine.ts';

afterEach(cleanUp);

const env = {
  ...process.env,
  NODE_ENV: 'production',
  EXPO_PUBLIC_SERVER_URL: 'https://clinic.example',
  EXPO_PUBLIC_ONESIGNAL_APP_ID: 'test-app',
};
// A cache of its own, so that these settings can never end up in a real build.
const expo = (cwd, ...args) =>
  execFileSync('expo', args, { cwd, env: { ...env, TMPDIR: tempDir() }, stdio: 'pipe' });

test.each(['ios', 'android'])('expo export bundles the app for %s', (platform) => {
  const output = tempDir();
  // The bytecode compiler is not built for Linux on Arm.
  expo(
    join(ROOT, 'mobile'),
    'export',
    '--platform',
    platform,
    '--output-dir',
    output,
    ...(process.arch === 'arm64' ? ['--no-bytecode'] : []),
  );
  const bundle = readFileSync(globSync(join(output, '_expo/static/js', platform, '*'))[0], 'latin1');
  for (const text of ['No ventilator data received yet.', 'https://clinic.example'])
    expect(bundle.includes(text)).toBe(true);
});

test('expo prebuild gives both projects their identifiers, icons and safe settings', () => {
  const copy = tempDir();
  for (const name of ['package.json', 'app.config.ts', 'assets'])
    cpSync(join(ROOT, 'mobile', name), join(copy, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  expo(copy, 'prebuild', '--no-install');
  const read = (path) => readFileSync(join(copy, path), 'utf8');

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest.match(/(?<=permission\.)\w+(?="\/>)/g)).toEqual(['INTERNET', 'VIBRATE']);
  expect(read('android/app/build.gradle')).toMatch(/applicationId\W+org\.ventmon\.app/);
  expect(read('ios/Ventmon.xcodeproj/project.pbxproj')).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?org\.ventmon\.app"?;/,
  );
  expect(read('ios/Ventmon/Ventmon.entitlements')).toMatch(/aps-environment<\/key>\s*<string>production/);
  expect(read('ios/Ventmon/Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  for (const icons of [
    'ios/**/AppIcon.appiconset/*.png',
    'android/**/mipmap-xxxhdpi/ic_launcher_foreground.*',
  ]) {
    expect(globSync(icons, { cwd: copy })).not.toEqual([]);
  }
});
