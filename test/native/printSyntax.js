// Prints the syntax errors and the top-level Swift types of the files in argv, as JSON by path.
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {Language, Parser} = require('web-tree-sitter');

const GRAMMAR_NAMES = {'.swift': 'swift', '.kt': 'kotlin'};

function listErrorLines(node) {
  if (node.isError || node.isMissing) {
    return [node.startPosition.row + 1];
  }
  return node.hasError ? node.children.flatMap(listErrorLines) : [];
}

const findChild = (node, type) =>
  node.children.find(child => child.type === type);

/** The cases of an enum, or the stored properties of a struct with the text of their types. */
function describeType(declaration) {
  const members = declaration.childForFieldName('body').namedChildren;
  if (declaration.childForFieldName('declaration_kind').text === 'enum') {
    return members
      .filter(member => member.type === 'enum_entry')
      .flatMap(entry =>
        entry.childrenForFieldName('name').map(name => name.text),
      );
  }
  return Object.fromEntries(
    members
      .filter(member => member.type === 'property_declaration')
      .map(property => [
        property.childForFieldName('name').text,
        findChild(property, 'type_annotation').lastChild.text,
      ]),
  );
}

function listCodableTypes(root) {
  return Object.fromEntries(
    root.namedChildren
      .filter(node =>
        node.children.some(
          child =>
            child.type === 'inheritance_specifier' && child.text === 'Codable',
        ),
      )
      .map(node => [node.childForFieldName('name').text, describeType(node)]),
  );
}

async function printSyntax(filePaths) {
  await Parser.init();
  const languages = {};
  for (const [extension, name] of Object.entries(GRAMMAR_NAMES)) {
    languages[extension] = await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`),
    );
  }
  const parser = new Parser();
  const entries = filePaths.map(filePath => {
    parser.setLanguage(languages[path.extname(filePath)]);
    const {rootNode} = parser.parse(readFileSync(filePath, 'utf8'));
    return [
      filePath,
      {
        errorLines: listErrorLines(rootNode),
        codableTypes: listCodableTypes(rootNode),
      },
    ];
  });
  console.log(JSON.stringify(Object.fromEntries(entries)));
}

void printSyntax(process.argv.slice(2));
