"""The metadata of every table. Importing a package's models registers them."""

import labkin.auth.models
import labkin.database

metadata = labkin.database.TableModel.metadata
