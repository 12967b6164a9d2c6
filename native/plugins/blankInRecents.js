const { withMainActivity } = require('expo/config-plugins');

// Before Android 13 the only way also blocks screenshots, so it is on only while the app is away.
const METHODS = `
  override fun onResume() {
    super.onResume()
    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)
    else window.clearFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
  }

  override fun onPause() {
    if (android.os.Build.VERSION.SDK_INT < 33) window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    super.onPause()
  }
`;

/** Keeps Android's list of recent apps from showing a picture of the user's money. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(METHODS)) mod.modResults.contents = contents.replace(/\}\s*$/, `${METHODS}}\n`);
    return mod;
  });
