import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTemplateRepository } from '../database/templateRepository';
import { createId } from '../services/identifiers';
import { moveItem } from '../services/moveItem';
import { checkTemplateLimits } from '../services/shortcuts/templateLimits';
import type { AppDependencies } from '../types/dependencies';
import { publishDraftSchema, type PublishDraft, type PublishTemplate } from '../types/templates';
import type { NoticeState } from './noticeStore';
import { createPersistedDocument } from './persistedDocument';

/** Each action that adds data rejects with a `TemplateLimitError` past a limit, and stores nothing. */
export interface TemplateState {
  templates: PublishTemplate[];
  load(): Promise<void>;
  /** Replaces the template with `templateId`, whose link stays valid, or appends a new one. */
  saveTemplate(input: { templateId?: string; name: string; draft: PublishDraft }): Promise<PublishTemplate>;
  /** Appends templates, as an import does. Each gets a new ID, so that no file reveals a link. */
  addTemplates(templates: Omit<PublishTemplate, 'id'>[]): Promise<void>;
  duplicateTemplate(template: PublishTemplate): Promise<void>;
  moveTemplate(fromIndex: number, toIndex: number): Promise<void>;
  removeTemplate(templateId: string): Promise<void>;
  removeBroker(brokerId: string): Promise<void>;
}

function createTemplate(draft: PublishDraft, name: string, id = createId()): PublishTemplate {
  return { ...publishDraftSchema.parse(draft), id, name };
}

export function createTemplateStore(context: {
  dependencies: AppDependencies;
  noticeStore: StoreApi<NoticeState>;
}): StoreApi<TemplateState> {
  return createStore<TemplateState>((set, get) => {
    const templatesDocument = createPersistedDocument<PublishTemplate[]>({
      repository: createTemplateRepository(context.dependencies.keyValueStore),
      noticeStore: context.noticeStore,
      subject: 'templates',
      initialValue: [],
      onChange: (templates) => set({ templates }),
    });

    async function removeMatchingTemplates(isMatch: (template: PublishTemplate) => boolean): Promise<void> {
      if (get().templates.some(isMatch)) {
        await templatesDocument.update((templates) => templates.filter((template) => !isMatch(template)));
      }
    }

    return {
      templates: [],
      load: templatesDocument.load,

      async saveTemplate({ templateId, name, draft }) {
        const template = createTemplate(draft, name, templateId);
        const otherTemplates = get().templates.filter(({ id }) => id !== template.id);
        checkTemplateLimits([template], otherTemplates);
        await templatesDocument.update((templates) =>
          templates.length === otherTemplates.length
            ? [...templates, template]
            : templates.map((other) => (other.id === template.id ? template : other)),
        );
        return template;
      },

      async addTemplates(templates) {
        const newTemplates = templates.map((template) => createTemplate(template, template.name));
        checkTemplateLimits(newTemplates, get().templates);
        await templatesDocument.update((otherTemplates) => [...otherTemplates, ...newTemplates]);
      },

      duplicateTemplate: (template) => get().addTemplates([{ ...template, name: `${template.name} copy` }]),

      moveTemplate: (fromIndex, toIndex) =>
        templatesDocument.update((templates) => moveItem(templates, fromIndex, toIndex)),

      removeTemplate: (templateId) => removeMatchingTemplates(({ id }) => id === templateId),
      removeBroker: (brokerId) => removeMatchingTemplates((template) => template.brokerId === brokerId),
    };
  });
}
