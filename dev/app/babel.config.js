module.exports = require('@anouta/mobile/babel.config');
