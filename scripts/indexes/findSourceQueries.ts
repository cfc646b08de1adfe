import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

/** The part of a query that one expression builds from literal field names. */
export interface SourceQuery {
  location: string;
  /** The source text of the collection or query that the expression narrows. */
  baseText: string;
  where: string[];
  orderBy: string[];
}

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

function getCalleeName({ expression }: ts.CallExpression): string {
  return (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
}

/** Returns `base` of `base.where(…).orderBy(…)`, or of `query(base, where(…), orderBy(…))`. */
function findBase(constraint: ts.CallExpression): ts.Node {
  if (!ts.isPropertyAccessExpression(constraint.expression)) {
    const { parent } = constraint;
    return (ts.isCallExpression(parent) && parent.arguments[0]) || constraint;
  }
  const receiver = constraint.expression.expression;
  return isConstraint(receiver) ? findBase(receiver) : receiver;
}

function isConstraint(node: ts.Node): node is ts.CallExpression {
  return ts.isCallExpression(node) && ['where', 'orderBy'].includes(getCalleeName(node));
}

function addConstraint(query: SourceQuery, constraint: ts.CallExpression): void {
  const [field, argument = ''] = constraint.arguments.map((node) =>
    ts.isStringLiteral(node) ? node.text : undefined,
  );
  if (field === undefined) {
    return;
  }
  if (EQUALITY_OPERATORS.includes(argument)) {
    query.where.push(field);
  } else {
    query.orderBy.push(argument === 'desc' ? `${field} desc` : field);
  }
}

export function parseSourceQueries(filePath: string, sourceText: string): SourceQuery[] {
  const sourceFile = ts.createSourceFile(filePath, sourceText, ts.ScriptTarget.Latest, true);
  const queriesByBase = new Map<ts.Node, SourceQuery>();

  function visitNode(node: ts.Node): void {
    if (isConstraint(node)) {
      const base = findBase(node);
      const { line } = sourceFile.getLineAndCharacterOfPosition(base.getStart());
      const query = queriesByBase.get(base) ?? {
        location: `${filePath}:${line + 1}`,
        baseText: base === node ? '' : base.getText(),
        where: [],
        orderBy: [],
      };
      addConstraint(query, node);
      queriesByBase.set(base, query);
    }
    node.forEachChild(visitNode);
  }

  visitNode(sourceFile);
  return [...queriesByBase.values()];
}

export function findSourceQueries(directory: string): SourceQuery[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
    .map((fileName) => path.join(directory, fileName))
    .flatMap((filePath) => parseSourceQueries(filePath, readFileSync(filePath, 'utf8')));
}
