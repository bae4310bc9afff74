// Signs releases with the programme's key. Gradle reads the settings as it runs, so no generated file holds them.
import java.security.GeneralSecurityException
import java.security.KeyStore

def setting = { String name -> providers.gradleProperty(name).getOrNull() ?: null }
def keystorePath = setting('REGISTRY_KEYSTORE')?.trim()
def keystorePassword = setting('REGISTRY_KEYSTORE_PASSWORD')
def alias = setting('REGISTRY_KEY_ALIAS')?.trim()
// Only an older, JKS keystore gives its key a password of its own.
def keyPassword = setting('REGISTRY_KEY_PASSWORD') ?: keystorePassword

def findKeyProblem = {
    def unset = ['REGISTRY_KEYSTORE', 'REGISTRY_KEYSTORE_PASSWORD', 'REGISTRY_KEY_ALIAS'].findAll { !setting(it) }
    if (unset) return "Set ${unset.join(', ')} in ${new File(gradle.gradleUserHomeDir, 'gradle.properties')}."

    def file = new File(keystorePath)
    if (!file.absolute) return "REGISTRY_KEYSTORE must be a full path, with / and no ~ or quotes. It is ${keystorePath}."
    if (!file.file) return "There is no file at ${file}. If phones have the app, restore that file: a new key can't update them."
    if (file.toPath().toRealPath().startsWith(rootDir.parentFile.toPath().toRealPath())) {
        return "Move ${file} out of the checkout, where it could be committed or deleted."
    }

    KeyStore keystore
    try {
        keystore = KeyStore.getInstance(file, keystorePassword.toCharArray())
    } catch (IOException | GeneralSecurityException ignored) {
        return "REGISTRY_KEYSTORE_PASSWORD doesn't open ${file}, or that file is not a keystore."
    }
    if (!keystore.entryInstanceOf(alias, KeyStore.PrivateKeyEntry)) {
        return "${file} has no key named ${alias}. Set REGISTRY_KEY_ALIAS to one of: ${keystore.aliases().toList().join(', ')}."
    }
    try {
        keystore.getKey(alias, keyPassword.toCharArray())
    } catch (GeneralSecurityException ignored) {
        return "Set REGISTRY_KEY_PASSWORD to the password of the key ${alias}."
    }
    if (keystore.getCertificate(alias).subjectX500Principal.name.contains('CN=Android Debug')) {
        return "${file} holds a debug key, which is not secret."
    }
    return null
}
def keyProblem = findKeyProblem()

// With a problem this stays empty, so that even a task that the check below misses has nothing to sign with.
def programmeKey = android.signingConfigs.create('programme')
if (!keyProblem) {
    programmeKey.storeFile = new File(keystorePath)
    programmeKey.storePassword = keystorePassword
    programmeKey.keyAlias = alias
    programmeKey.keyPassword = keyPassword
}
android.buildTypes.getByName('release').signingConfig = programmeKey

def findOverride = {
    // Android Studio's "Generate Signed App Bundle or APK" sets this, and it outranks the build's own key.
    if (setting('android.injected.signing.store.file')) return "Build with gradlew, not with Android Studio's signing dialog."
    if (android.buildTypes.getByName('release').signingConfig?.name != programmeKey.name) {
        return 'Another Gradle script has replaced it.'
    }
    return null
}

// The graph is read, not the command, since `build`, `installRelease` and `aR` also make a release.
// `clean`, `lint` and `test` have other tasks with "Release" in their names, and need no key.
def makesRelease = ~/(package|sign)\w*Release(Bundle|UniversalApk)?/
gradle.taskGraph.whenReady { graph ->
    if (!graph.allTasks.any { it.project == project && it.name ==~ makesRelease }) return
    def problem = keyProblem ?: findOverride()
    if (problem) throw new GradleException("A release needs the programme's own key. ${problem} See docs/phones.md.")
}
