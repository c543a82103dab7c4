"""The metadata of every table. Importing a package's models registers them."""

import labkin.analytics.models
import labkin.auth.models
import labkin.database
import labkin.linking.models
import labkin.nudges.models
import labkin.sync.models

metadata = labkin.database.TableModel.metadata
