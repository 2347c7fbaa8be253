import { assignOrders, queryPublicationState, queryStaffRoster } from '../db/assignments';
import { getSettingTopic } from '../db/deviceSettings';
import { STAFF_LIST_SETTING } from '../db/staffState';
import {
  createInvite,
  fetchStaffList,
  removeMember,
  revokeInvite,
  updatePermissions,
} from '../sync/staff/roster';
import { runWithLink, type StaffLink } from '../sync/staff/staffLink';
import {
  databaseApi,
  defineMutation,
  defineQuery,
  defineServiceMutation,
  defineServiceQuery,
  serviceApi,
} from './api';
import type { AppContext } from './appContext';

export type { RosterMember, StaffRoster } from '../db/assignments';

export const { useGetStaffRosterQuery, useGetPublicationStateQuery, useAssignOrdersMutation } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      getStaffRoster: defineQuery(build, queryStaffRoster, [
        getSettingTopic(STAFF_LIST_SETTING),
        'order',
      ]),
      getPublicationState: defineQuery(build, queryPublicationState, ['staff', 'order']),
      assignOrders: defineMutation(build, assignOrders),
    }),
  });

export const {
  useFetchStaffListQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
  useUpdatePermissionsMutation,
  useRemoveMemberMutation,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    fetchStaffList: defineServiceQuery(build, withLink(fetchStaffList)),
    createInvite: defineServiceMutation(build, withLink(createInvite)),
    revokeInvite: defineServiceMutation(build, withLink(revokeInvite)),
    updatePermissions: defineServiceMutation(build, withLink(updatePermissions)),
    removeMember: defineServiceMutation(build, withLink(removeMember)),
  }),
});

function withLink<Result, Args = void>(
  operation: (link: StaffLink, args: Args) => Promise<Result>,
): (context: AppContext, args: NoInfer<Args>) => Promise<Result> {
  return (context, args) => runWithLink(context, (link) => operation(link, args));
}
