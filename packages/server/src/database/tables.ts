import type { AccountTables } from '../accounts/tables';
import type { AlbumTables } from '../album/tables';
import type { CardTables } from '../cards/tables';
import type { CatalogTables } from '../catalog/tables';
import type { FamilyTables } from '../families/tables';
import type { PlanTables } from '../plans/tables';
import type { SearchTables } from '../search/tables';
import type { TakeTables } from '../takes/tables';
import type { TalkTables } from '../talk/tables';

export interface Tables
  extends
    AccountTables,
    AlbumTables,
    CardTables,
    CatalogTables,
    FamilyTables,
    PlanTables,
    SearchTables,
    TakeTables,
    TalkTables {}
