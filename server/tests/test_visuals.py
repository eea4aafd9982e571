import pytest
from pydantic import ValidationError

from stepwell.visuals import (
    VISUAL_SPECS,
    GraphSpec,
    NumberLineSpec,
    PolynomialCurve,
    Range,
    TableSpec,
    build_visual,
)


def test_build_visual_uses_camel_case_and_omits_defaults():
    spec = GraphSpec(
        alt="A line",
        x_range=Range(min=-1, max=1),
        y_range=Range(min=0, max=2),
        curves=[PolynomialCurve(coefficients=[2, 1])],
    )

    assert build_visual(spec).model_dump() == {
        "kind": "graph",
        "spec": {
            "alt": "A line",
            "xRange": {"min": -1, "max": 1},
            "yRange": {"min": 0, "max": 2},
            "curves": [{"coefficients": [2, 1]}],
        },
    }


def test_specs_are_registered_by_kind():
    assert list(VISUAL_SPECS) == ["graph", "geometry", "numberline", "table", "whiteboard"]


def test_serialization_schema_leaves_defaulted_fields_optional():
    assert NumberLineSpec.model_json_schema(mode="serialization")["required"] == ["alt", "range"]


@pytest.mark.parametrize("maximum", [float("inf"), float("nan"), 1e7])
def test_unbounded_coordinate_is_rejected(maximum):
    with pytest.raises(ValidationError):
        NumberLineSpec.model_validate({"alt": "A line", "range": {"min": 0, "max": maximum}})


def test_table_with_too_many_rows_is_rejected():
    with pytest.raises(ValidationError):
        TableSpec.model_validate({"alt": "Data", "headers": ["x"], "rows": [{"cells": ["1"]}] * 25})
