module.exports = () => void globalThis.apiServer.kill();
