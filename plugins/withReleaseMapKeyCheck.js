const { withAppBuildGradle } = require('expo/config-plugins');

const GRADLE_CHECK = `
gradle.taskGraph.whenReady { taskGraph ->
    def hasMapKey = file('src/main/AndroidManifest.xml').text.contains('com.google.android.geo.API_KEY')
    if (taskGraph.hasTask(':app:preReleaseBuild') && !hasMapKey) {
        throw new GradleException('GOOGLE_MAPS_ANDROID_API_KEY must be set for a release build. Add it to .env and run expo prebuild again.')
    }
}
`;

/** Fails a release build whose manifest has no map key. Only Gradle knows the build variant. */
module.exports = function withReleaseMapKeyCheck(expoConfig) {
  return withAppBuildGradle(expoConfig, (config) => {
    if (!config.modResults.contents.includes(GRADLE_CHECK)) {
      config.modResults.contents += GRADLE_CHECK;
    }
    return config;
  });
};
