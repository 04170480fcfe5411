import { formatNumber } from '../../services/formatting';
import type { JsonErrorCode } from '../../services/payloads/parseJson';
import { MAX_MESSAGE_EXPIRY_SEC, type DraftProblem } from '../../services/publishing/buildMessage';
import type { ConversionProblem } from '../../services/publishing/convertPayload';
import { TOPIC_PROBLEM_MESSAGES } from '../../services/topics/topicProblemMessages';

const JSON_MESSAGES: Record<JsonErrorCode, string> = {
  unexpectedEnd: 'the JSON is not finished',
  expectedValue: 'expected a number, "text", true, false or null',
  expectedKey: 'a key in "quotes" is missing',
  expectedColon: 'a colon is missing',
  expectedCommaOrClose: 'a comma or a closing bracket is missing',
  trailingComma: 'remove the last comma',
  trailingContent: 'there is more text after the JSON',
  unterminatedString: 'a closing quote is missing',
  invalidString: 'this text has an invalid escape or a control character',
  invalidNumber: 'this is not a valid number',
  tooDeep: 'nested more than 256 levels deep. Send it as Text',
};

/** Puts a validation or conversion problem in the user's words. */
export function describeProblem(problem: DraftProblem | ConversionProblem | undefined): string | undefined {
  switch (problem?.code) {
    case undefined:
      return undefined;
    case 'invalidTopic':
      return TOPIC_PROBLEM_MESSAGES[problem.topicProblem];
    case 'invalidJson': {
      const { line, column, code } = problem.jsonError;
      return `Line ${line}, column ${column}: ${JSON_MESSAGES[code]}`;
    }
    case 'curlyQuotes':
      return `Line ${problem.jsonError.line}: JSON needs straight quotes, not “curly” ones`;
    case 'notLatin1':
      return `“${problem.character}” does not exist in Latin-1. Remove it or switch to UTF-8`;
    case 'oddLength':
      return 'Odd number of hex digits. Each byte needs two';
    case 'invalidDigit':
      return `“${problem.character}” is not a hex digit. Use 0–9 and A–F`;
    case 'notText':
      return 'These bytes are not text, so they can only be edited as hex';
    case 'valueTooLong':
      return 'A property can have up to 65,535 bytes';
    case 'invalidExpiry':
      return `Enter whole seconds, up to ${formatNumber(MAX_MESSAGE_EXPIRY_SEC)}`;
  }
}

export function findTopicWarning(topic: string): string | undefined {
  if (/\s$/.test(topic)) {
    return 'This topic ends with a space, which makes it a different topic';
  }
  return /^\s/.test(topic) ? 'This topic starts with a space, which makes it a different topic' : undefined;
}
