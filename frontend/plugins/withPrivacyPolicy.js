const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const ACTIVITY = "PrivacyPolicyActivity";
const RATIONALE = "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE";

const source = (applicationId, url) => `package ${applicationId}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${JSON.stringify(url)})))
    finish()
  }
}
`;

const isRationale = ({ action = [] }) =>
  action.some(({ $ }) => $["android:name"] === RATIONALE);

function redirect(manifest) {
  const application =
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const main = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  const name = `.${ACTIVITY}`;
  main["intent-filter"] = main["intent-filter"].filter(
    (one) => !isRationale(one),
  );
  application.activity = [
    ...application.activity.filter(({ $ }) => $["android:name"] !== name),
    {
      $: {
        "android:name": name,
        "android:exported": "true",
        "android:theme": "@android:style/Theme.NoDisplay",
      },
      "intent-filter": [{ action: [{ $: { "android:name": RATIONALE } }] }],
    },
  ];
  // Android 14 and later come through this alias.
  const alias = application["activity-alias"].find(
    ({ $ }) => $["android:name"] === "ViewPermissionUsageActivity",
  );
  alias.$["android:targetActivity"] = name;
}

/**
 * Health Connect's "privacy policy" link must show the policy, but react-native-health-connect points it
 * at the app's first screen. List this before that plugin, so that it runs after it.
 */
module.exports = (config, { url }) => {
  const withActivity = withDangerousMod(config, [
    "android",
    async (project) => {
      const applicationId = project.android.package;
      const folder = join(
        project.modRequest.platformProjectRoot,
        "app/src/main/java",
        ...applicationId.split("."),
      );
      await mkdir(folder, { recursive: true });
      await writeFile(
        join(folder, `${ACTIVITY}.kt`),
        source(applicationId, url),
      );
      return project;
    },
  ]);
  return withAndroidManifest(withActivity, (file) => {
    redirect(file.modResults);
    return file;
  });
};
