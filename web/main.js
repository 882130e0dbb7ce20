// react-native-web catches an exception as it starts. With developer tools
// attached, the browser then parses every frame on the stack again, so the
// bundle's top level must not be one of them.
Promise.resolve().then(() => require('./start'));
