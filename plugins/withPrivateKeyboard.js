const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// React Native has no prop for this flag. Without it, a keyboard may learn a patient's name and suggest it in other apps.
const KOTLIN = `    window.decorView.viewTreeObserver.addOnGlobalFocusChangeListener { _, focused ->
      if (focused is android.widget.EditText) {
        focused.imeOptions = focused.imeOptions or android.view.inputmethod.EditorInfo.IME_FLAG_NO_PERSONALIZED_LEARNING
      }
    }`;

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: KOTLIN,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'private-keyboard',
      comment: '    //',
    }).contents;
    return mod;
  });
