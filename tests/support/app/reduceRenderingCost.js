import React from 'react';
import jsxRuntime from 'react/jsx-runtime';
import ReactNative from 'react-native';

// Each export is a getter that calls `require`, which Jest resolves again on every read.
for (const exportName of ['Platform', 'Pressable', 'StyleSheet', 'Text', 'View']) {
  Object.defineProperty(ReactNative, exportName, { value: ReactNative[exportName] });
}

// React captures a stack trace for every element, which only its developer tools read.
function disableStackTrace(createElement) {
  return (...elementArguments) => {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    const element = createElement(...elementArguments);
    Error.stackTraceLimit = stackTraceLimit;
    return element;
  };
}

React.createElement = disableStackTrace(React.createElement);
jsxRuntime.jsx = disableStackTrace(jsxRuntime.jsx);
jsxRuntime.jsxs = disableStackTrace(jsxRuntime.jsxs);
