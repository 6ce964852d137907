// React Native's own relies on Android resizing a modal's window, which this library's provider turns off.
export { KeyboardAvoidingView } from "react-native-keyboard-controller";
