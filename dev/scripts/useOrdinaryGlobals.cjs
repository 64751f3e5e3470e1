const vm = require('node:vm');

// Node intercepts every read of a global, such as `Object`, in a default context, and Jest runs each test file in one.
// Jest has no option for DONT_CONTEXTIFY, which creates an ordinary global object.
const { createContext } = vm;
vm.createContext = (contextObject = vm.constants.DONT_CONTEXTIFY, options = {}) =>
  createContext(contextObject, options);
