module.exports = require("../app/create-metro-config")(__dirname);
