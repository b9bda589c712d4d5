import {randomUUID} from 'node:crypto';
import {canSupervise} from '../../src/domain/permissions';
import {
  changeRole,
  deleteSavedQuery,
  inviteMember,
  publishTemplate,
  removeMember,
  saveCatalog,
  saveQuery,
  saveTemplate,
  selectCatalog,
  selectMembers,
  selectProject,
  selectSavedQueries,
  selectTemplate,
  selectTemplateVersion,
} from '../../src/redux';
import type {Action} from './simulation';

/** Limits `action` to the devices of the administrator. */
function restrictToAdministrator(action: Action): Action {
  return async (simulation, actor) =>
    actor.account === simulation.team.admin && action(simulation, actor);
}

export const editCatalog = restrictToAdministrator(
  async ({catalogId, projectId, history, random}, {app}) => {
    const code = history.createUniqueText();
    const stored = random.pickItem(selectCatalog(app.state, catalogId)!.items);
    const items = [
      {code, label: code, active: true},
      {code: stored.code, label: history.createUniqueText(), active: !stored.active},
    ];
    await app.dispatch(
      saveCatalog(catalogId, {projectId, name: history.createUniqueText(), items}),
    );
    history.confirmedCodes.push(code);
    return true;
  },
);

export const editTemplate = restrictToAdministrator(async ({templateId, history}, {app}) => {
  const template = selectTemplate(app.state, templateId)!;
  await app.dispatch(saveTemplate(templateId, {...template, name: history.createUniqueText()}));
  return true;
});

export const publishVersion = restrictToAdministrator(async ({templateId, history}, {app}) => {
  const baseVersionId = selectTemplate(app.state, templateId)!.currentVersionId!;
  const fields = selectTemplateVersion(app.state, baseVersionId)!.fields.map(field => ({
    ...field,
    label: history.createUniqueText(),
  }));
  history.confirmedVersionIds.push(
    await app.dispatch(publishTemplate({templateId, baseVersionId, fields})),
  );
  return true;
});

/** Promotes, demotes, removes or re-invites the second agent. */
export const changeMembership = restrictToAdministrator(
  async ({projectId, random, team}, {app}) => {
    const {email, user} = team.secondAgent;
    const member = selectMembers(app.state, projectId).find(
      ({userId, invitedEmail}) => userId === user.id || invitedEmail === email,
    );
    if (!member || member.status === 'removed') {
      await app.dispatch(inviteMember(projectId, {email, role: 'agent'}));
    } else if (random.nextNumber(0, 1) < 0.3) {
      await app.dispatch(removeMember(member.id));
    } else {
      await app.dispatch(changeRole(member.id, member.role === 'agent' ? 'supervisor' : 'agent'));
    }
    return true;
  },
);

export const editSavedQuery: Action = async ({projectId, history, random}, {app}) => {
  if (!canSupervise(selectProject(app.state, projectId)?.role ?? 'agent')) {
    return false;
  }
  const id = random.pickItem([undefined, ...selectSavedQueries(app.state, projectId)])?.id;
  const isDeleted = id !== undefined && random.nextNumber(0, 1) < 0.3;
  await app.dispatch(
    isDeleted
      ? deleteSavedQuery(id)
      : saveQuery(id ?? randomUUID(), {projectId, name: history.createUniqueText(), filters: {}}),
  );
  return true;
};
