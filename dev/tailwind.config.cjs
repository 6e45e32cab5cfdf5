const app = require('../mobile/tailwind.config');

module.exports = { ...app, content: [...app.content, './{browser,demo,phone}/**/*.tsx'] };
