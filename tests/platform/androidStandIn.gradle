// Takes the place of Android's Gradle plugin: its signing settings, and the names of the tasks that use them.
class IgnoresTheRest {
    def methodMissing(String name, arguments) { null }
}

class SigningConfig {
    final String name
    File storeFile
    String storePassword, keyAlias, keyPassword

    SigningConfig(String name) { this.name = name }
    void storeFile(File value) { storeFile = value }
    void storePassword(String value) { storePassword = value }
    void keyAlias(String value) { keyAlias = value }
    void keyPassword(String value) { keyPassword = value }
}

class BuildType extends IgnoresTheRest {
    final String name
    SigningConfig signingConfig

    BuildType(String name) { this.name = name }
    void signingConfig(SigningConfig value) { signingConfig = value }
}

class Android extends IgnoresTheRest {
    Project app
    NamedDomainObjectContainer<SigningConfig> signingConfigs
    NamedDomainObjectContainer<BuildType> buildTypes

    File file(String path) { app.file(path) }
    void signingConfigs(Closure block) { signingConfigs.configure(block) }
    void buildTypes(Closure block) { buildTypes.configure(block) }
}

ext { ndkVersion = buildToolsVersion = compileSdkVersion = 'any' }

project(':app') { app ->
    def android = new Android(
        app: app,
        signingConfigs: objects.domainObjectContainer(SigningConfig) { new SigningConfig(it) },
        buildTypes: objects.domainObjectContainer(BuildType) { new BuildType(it) },
    )
    extensions.add('android', android)
    ext.react = {}
    configurations.create('implementation')

    def signs = { String task, String buildType ->
        tasks.register(task) {
            doLast {
                def key = android.buildTypes.getByName(buildType).signingConfig
                println "Signed with ${[key.storeFile, key.storePassword, key.keyAlias, key.keyPassword].join(' ')}"
            }
        }
    }
    def needs = { String task, Object... others -> tasks.register(task) { dependsOn(others) } }

    needs('assembleDebug', signs('packageDebug', 'debug'))
    needs('assembleRelease', signs('packageRelease', 'release'))
    needs('bundleRelease', signs('signReleaseBundle', 'release'))
    needs('installRelease', 'packageRelease')
    needs('build', 'assembleDebug', 'assembleRelease')
    needs('clean', needs('externalNativeBuildCleanRelease'))
    needs('test', needs('packageReleaseResources'))
    signs('packageReleaseUniversalApk', 'release')
    signs('unforeseenTask', 'release')
}
