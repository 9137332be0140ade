import {saveLabel} from '@ustapad/core/data/actions/customers/labels';
import {
  deleteTemplate,
  saveTemplate,
} from '@ustapad/core/data/actions/messages/templates';
import {updateSettings} from '@ustapad/core/data/actions/settings/settings';
import {READY_TEMPLATE_IDS} from '@ustapad/core/domain/messages/templates';

import type {User} from './User';

export async function savesLabel(user: User): Promise<void> {
  const collection = user.random.pick(['groups', 'tags'] as const);
  const id =
    user.random.pick([null, user.choose(collection)])?.id ?? user.random.id();
  const name = user.newText();
  const fields = collection === 'groups' ? {name, color: 'teal'} : {name};
  await saveLabel(user.db, collection, id, fields);
  user.wasToldSaved(collection, id, fields);
}

export async function savesTemplate(user: User): Promise<void> {
  const id = user.world.timeline.chance(70)
    ? READY_TEMPLATE_IDS.gentle
    : user.random.id();
  const fields = {name: user.newText(), body: '{name}: {balance}'};
  await saveTemplate(user.db, id, fields);
  user.wasToldSaved('templates', id, fields);
}

export async function deletesTemplate(user: User): Promise<void> {
  const template = user.choose('templates') ?? {
    id: READY_TEMPLATE_IDS.gentle,
    name: 'Gentle',
    body: '',
  };
  await deleteTemplate(user.db, template);
  user.wasToldSaved('templates', template.id, {isDeleted: true});
}

export async function changesSettings(user: User): Promise<void> {
  const change = {[user.random.pick(['businessName', 'iban'])]: user.newText()};
  await updateSettings(user.db, change);
  user.wasToldSaved('settings', null, change);
}
