module.exports = require('../app/react-native.config');
