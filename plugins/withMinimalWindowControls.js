const { withAppDelegate, withInfoPlist } = require('expo/config-plugins');

const SCENE_DELEGATE_SOURCE = `
class SceneDelegate: ExpoAppSceneDelegate {
  @available(iOS 26.0, *)
  @objc(preferredWindowingControlStyleForScene:)
  func preferredWindowingControlStyle(
    for windowScene: UIWindowScene
  ) -> UIWindowScene.WindowingControlStyle {
    .minimal
  }
}
`;

/**
 * By default, iPadOS 26 draws a window's controls over the Back button. The minimal style puts them
 * in the top safe-area inset instead.
 *
 * Mods run in reverse order, so list this plugin before expo-build-properties, which writes the
 * scene manifest.
 */
module.exports = (config) => {
  config = withAppDelegate(config, (mod) => {
    if (!mod.modResults.contents.includes(SCENE_DELEGATE_SOURCE)) {
      mod.modResults.contents += SCENE_DELEGATE_SOURCE;
    }
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    const configurations = mod.modResults.UIApplicationSceneManifest.UISceneConfigurations;
    const [scene] = configurations.UIWindowSceneSessionRoleApplication;
    scene.UISceneDelegateClassName = '$(PRODUCT_MODULE_NAME).SceneDelegate';
    return mod;
  });
};
