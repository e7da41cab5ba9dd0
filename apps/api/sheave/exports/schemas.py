from typing import Self

from pydantic import Field, model_validator

from sheave.schemas import ApiModel, CalendarDate


class JobExportQuery(ApiModel):
    """An inclusive range of scheduled dates, in the firm's time zone."""

    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.date_from and self.date_to and self.date_from > self.date_to:
            raise ValueError("dateFrom must not be after dateTo")
        return self


class CsvExport(ApiModel):
    file_name: str
    content: str = Field(description="Starts with a byte order mark. Save it as UTF-8.")
