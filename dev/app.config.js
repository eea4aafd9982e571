// Assets outside this project root are not served, so the icon and splash are left out.
const { name, slug, scheme, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = { name, slug, scheme, orientation, userInterfaceStyle };
