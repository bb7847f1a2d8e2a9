export * from './activity';
export * from './findActivityProblem';
export * from './presentation';
