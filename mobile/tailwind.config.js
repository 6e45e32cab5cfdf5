module.exports = { content: [], presets: [require('nativewind/preset')], darkMode: 'media' };
