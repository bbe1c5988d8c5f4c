module.exports = require('@anouta/mobile/tailwind.config');
