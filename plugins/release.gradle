def missingPropertyNames = [
    "HOOKLINE_STORE_FILE",
    "HOOKLINE_STORE_PASSWORD",
    "HOOKLINE_KEY_ALIAS",
    "HOOKLINE_KEY_PASSWORD",
].findAll { !project.findProperty(it) }

// The template signs a release with the debug key, which is public.
def uploadKey = android.signingConfigs.create("release")
android.buildTypes.release.signingConfig = uploadKey

if (missingPropertyNames.isEmpty()) {
    uploadKey.storeFile = file(project.property("HOOKLINE_STORE_FILE"))
    uploadKey.storePassword = project.property("HOOKLINE_STORE_PASSWORD")
    uploadKey.keyAlias = project.property("HOOKLINE_KEY_ALIAS")
    uploadKey.keyPassword = project.property("HOOKLINE_KEY_PASSWORD")
} else {
    gradle.taskGraph.whenReady { taskGraph ->
        if (taskGraph.hasTask(":app:preReleaseBuild")) {
            throw new GradleException("A release build requires the Gradle properties ${missingPropertyNames.join(', ')}")
        }
    }
}

// The task's inputs omit EXPO_PUBLIC_API_URL, so Gradle would reuse a bundle with an old one.
tasks.matching { it.name == "createBundleReleaseJsAndAssets" }.configureEach {
    outputs.upToDateWhen { false }
}
