/** react-native-web has only the older name of a function that the bottom sheet's text input calls. */
import { TextInput } from 'react-native';

Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
