const { execSync } = require('node:child_process');

/** Jest's global set-up: compiles the app's classes as for a phone, for set-up-native-styles.ts. */
module.exports = function compileNativeCss() {
  process.env.NATIVE_CSS = execSync('npx tailwindcss --input src/ui/global.css', {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
  });
};
