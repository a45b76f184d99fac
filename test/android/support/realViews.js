// Import this first. It undoes the mocks that hide how Android treats a tap: React Native's own ScrollView and
// TextInput run, and so does the bottom sheet. Only the native views under them are stand-ins.

jest.unmock('react-native/Libraries/Components/ScrollView/ScrollView');
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.unmock('react-native/Libraries/Components/View/ViewNativeComponent');
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand() {},
}));
// From its source, as Metro takes it.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

jest.mock('react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent', () => {
  const { Component, createElement } = require('react');
  let focused = null;

  class NativeField extends Component {
    componentDidMount() {
      if (this.props.autoFocus) this.timer = setTimeout(() => this.focus());
    }
    componentWillUnmount() {
      clearTimeout(this.timer);
      if (focused === this) focused = null;
    }
    focus() {
      if (focused === this) return;
      focused?.blur();
      focused = this;
      this.props.onFocus({ target: this, nativeEvent: {} });
    }
    blur() {
      if (focused !== this) return;
      focused = null;
      this.props.onBlur({ target: this, nativeEvent: {} });
    }
    render() {
      return createElement('TextInput', { ...this.props, value: this.props.text });
    }
  }

  const Commands = {
    focus: (field) => field.focus(),
    blur: (field) => field.blur(),
    setTextAndSelection() {},
  };
  return { __esModule: true, default: NativeField, Commands };
});

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: (props) => require('react').createElement('CameraView', { testID: 'camera', ...props }),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
