// Metro compiles the Tailwind stylesheet; Jest maps it to this module.
module.exports = {};
