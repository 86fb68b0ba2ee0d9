import { INITIAL_EPOCH } from "@/constants/sync";
import type {
  Assignment,
  Client,
  Company,
  HoldAlert,
  RunList,
  Schemas,
  User,
} from "@/lib/api/types";
import type { AggregateTable } from "@/lib/store/operationRules";
import { requireCondition } from "@/test/fake-server/FakeApiError";

interface Aggregates {
  assignments: Assignment;
  run_lists: RunList;
  hold_alerts: HoldAlert;
}

type AggregateKey = Schemas["TombstoneRecord"];

/** One company's records, and the counter that orders their changes. */
export class FakeCompanyDatabase {
  sequence = 0;
  readonly users = new Map<string, User>();
  readonly clients = new Map<string, Client>();
  readonly tables: {
    [Table in AggregateTable]: Map<string, Aggregates[Table]>;
  } = {
    assignments: new Map(),
    run_lists: new Map(),
    hold_alerts: new Map(),
  };
  readonly operationResults = new Map<string, Schemas["OperationResult"]>();
  /** The last change of each aggregate by record id, oldest first. */
  private readonly changes = new Map<
    string,
    AggregateKey & { sequence: number; agentIds: Set<string | null> }
  >();
  private companyWideSequence = 0;

  constructor(
    public company: Company,
    private readonly onChange: () => void,
  ) {}

  saveCompany(company: Company) {
    this.company = company;
    this.companyWideSequence = this.advanceSequence();
  }

  saveUser(user: User) {
    this.users.set(user.id, user);
    this.companyWideSequence = this.advanceSequence();
  }

  saveClient(client: Client) {
    this.clients.set(client.id, client);
    this.companyWideSequence = this.advanceSequence();
  }

  saveAggregate<Table extends AggregateTable>(
    table: Table,
    record: Aggregates[Table],
  ): Aggregates[Table] {
    const savedRecord = {
      ...record,
      change_sequence: this.recordChange(table, record),
    };
    this.tables[table].set(record.id, savedRecord);
    return savedRecord;
  }

  deleteAggregate<Table extends AggregateTable>(
    table: Table,
    record: Aggregates[Table],
  ) {
    this.recordChange(table, record);
    this.tables[table].delete(record.id);
  }

  findVisibleAggregate<Table extends AggregateTable>(
    user: User,
    table: Table,
    id: string,
  ): Aggregates[Table] | undefined {
    const record = this.tables[table].get(id);
    return user.role === "manager" || record?.agent_id === user.id
      ? record
      : undefined;
  }

  getVisibleAssignment(user: User, id: string) {
    const assignment = this.findVisibleAggregate(user, "assignments", id);
    requireCondition(assignment, "not_found");
    return assignment;
  }

  listChanges(user: User, since: number) {
    return [...this.changes.values()].filter(
      ({ sequence, agentIds }) =>
        sequence > since && (user.role === "manager" || agentIds.has(user.id)),
    );
  }

  /** Each aggregate in `keys`, or a tombstone where `user` cannot see it. */
  loadChangeSet(user: User, keys: AggregateKey[]) {
    const uniqueKeys = [
      ...new Map(
        keys.map(({ table, record_id }) => [record_id, { table, record_id }]),
      ).values(),
    ];
    const loadRecords = <Table extends AggregateTable>(table: Table) =>
      uniqueKeys
        .filter((key) => key.table === table)
        .map((key) => this.findVisibleAggregate(user, table, key.record_id))
        .filter((record) => record !== undefined);
    return {
      assignments: loadRecords("assignments"),
      run_lists: loadRecords("run_lists"),
      hold_alerts: loadRecords("hold_alerts"),
      tombstones: uniqueKeys.filter(
        ({ table, record_id }) =>
          !this.findVisibleAggregate(user, table, record_id),
      ),
    };
  }

  pullPage(user: User, since: number, pageSize: number) {
    const changes = since < this.sequence ? this.listChanges(user, since) : [];
    const page = changes.slice(0, pageSize);
    const hasMore = changes.length > pageSize;
    const hasCompanyWideChange = since < this.companyWideSequence;
    return {
      ...this.loadChangeSet(user, page),
      ...(since === 0 && { tombstones: [] }),
      epoch: INITIAL_EPOCH,
      cursor: hasMore ? page.at(-1)!.sequence : this.sequence,
      has_more: hasMore,
      requires_full_sync: since > this.sequence,
      company: hasCompanyWideChange ? this.company : null,
      users: hasCompanyWideChange ? [...this.users.values()] : [],
      clients: hasCompanyWideChange ? [...this.clients.values()] : [],
      client_holds: [],
    };
  }

  private advanceSequence() {
    this.onChange();
    return ++this.sequence;
  }

  private recordChange(
    table: AggregateTable,
    { id, agent_id }: Aggregates[AggregateTable],
  ) {
    const agentIds = new Set(this.changes.get(id)?.agentIds).add(agent_id);
    const sequence = this.advanceSequence();
    this.changes.delete(id);
    this.changes.set(id, { table, record_id: id, sequence, agentIds });
    return sequence;
  }
}
