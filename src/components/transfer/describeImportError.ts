import { TemplateLimitError } from '../../services/shortcuts/templateLimits';
import {
  BrokerFileError,
  type BrokerFileProblem,
  MAX_IMPORTED_BROKER_COUNT,
} from '../../services/transfer/brokerFile';

function describeProblem(problem: BrokerFileProblem): string {
  switch (problem.code) {
    case 'notUtf8':
      return 'This file is not UTF-8 text. If you edited it, save it again as UTF-8.';
    case 'wrongFormat':
      return 'This is not a Topicscope broker file. Choose one made with Export brokers.';
    case 'newerVersion':
      return 'A newer version of Topicscope made this file. Update the app to import it.';
    case 'noBrokers':
      return 'This file holds no brokers.';
    case 'tooManyBrokers':
      return `This file holds more than ${MAX_IMPORTED_BROKER_COUNT} brokers.`;
    case 'invalidJson':
      return `The file is not valid JSON at line ${problem.line}.`;
    case 'invalidField':
      return `Broker ${problem.brokerIndex + 1} has a missing or invalid ${problem.fieldPath || 'entry'}.${problem.reason ? ` ${problem.reason}.` : ''}`;
  }
}

export function describeImportError(error: unknown): string {
  if (error instanceof BrokerFileError) {
    return describeProblem(error.problem);
  }
  if (error instanceof TemplateLimitError) {
    return error.code === 'payloadTooLarge'
      ? 'A shortcut in this file has a payload over 64 KB.'
      : 'There is no room for the shortcuts in this file. Delete some large shortcuts first.';
  }
  return 'The file could not be read or its brokers could not be saved.';
}
