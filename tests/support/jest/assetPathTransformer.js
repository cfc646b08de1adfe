// Where Metro exports an asset id, Jest exports the file's path, so that a fake can read the file.
module.exports = {
  process(_sourceText, sourcePath) {
    return { code: `module.exports = ${JSON.stringify(sourcePath)};` };
  },
};
