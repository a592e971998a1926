// Prints the accuracy on each fixture, for the table in docs/search.md.
import { DATA_SETS } from '../../test/search/accuracy';

for (const { name, measure } of DATA_SETS) {
  console.log(name);
  console.table(measure());
}
