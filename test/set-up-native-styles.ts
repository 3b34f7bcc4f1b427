import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// NativeWind is inactive under Jest by default. Activating it makes screen tests resolve classes
// through the same runtime as a phone, which the browser preview never uses.
beforeEach(() => {
  setupAllComponents();
  registerCSS(process.env.NATIVE_CSS, { inlineRem: 16 });
});
