"""The base classes of request and response bodies, and the field types that several packages use."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Sex = Literal["f", "m"]
Relation = Literal["self", "parent", "partner", "child", "other"]
ChatRole = Literal["user", "coach"]


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


class StrictSchema(Schema):
    """Rejects unknown fields."""

    model_config = ConfigDict(extra="forbid")
