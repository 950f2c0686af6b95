const { name, slug, version, scheme, platforms } = require('../../app.json').expo;

// This project only serves JavaScript. The native development build comes from the root's app.json.
module.exports = { name, slug, version, scheme, platforms };
