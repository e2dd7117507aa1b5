import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { type Caller, CurrentCaller } from '../access/caller';
import { For } from '../access/route-access';
import { DecisionsService } from './decisions.service';
import {
  DecisionBody,
  RequestBody,
  RequestChanges,
  RequestQuery,
  VendorChangeBody,
} from './dto/request-input.dto';
import { RequestDetailDto, RequestPage } from './dto/request.dto';
import { RequestReader } from './request-reader.service';
import { RequestsService } from './requests.service';

@Controller('requests')
export class RequestsController {
  constructor(
    private readonly reader: RequestReader,
    private readonly requests: RequestsService,
    private readonly decisions: DecisionsService,
  ) {}

  @For(['cowshed', 'supervisor', 'admin'], 'List requests')
  @Get()
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: RequestQuery,
  ): Promise<RequestPage> {
    return this.reader.list(caller, query);
  }

  @For(['cowshed', 'supervisor', 'admin'], 'Read a request, with its timeline')
  @Get(':id')
  read(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
  ): Promise<RequestDetailDto> {
    return this.reader.detail(caller, id);
  }

  @For(['cowshed'], 'Request fodder')
  @Post()
  async create(
    @CurrentCaller() caller: Caller,
    @Body() body: RequestBody,
  ): Promise<RequestDetailDto> {
    return this.reader.detail(caller, await this.requests.create(caller, body));
  }

  @For(['cowshed'], 'Edit a pending request')
  @Patch(':id')
  async edit(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: RequestChanges,
  ): Promise<RequestDetailDto> {
    return this.reader.detail(
      caller,
      await this.requests.edit(caller, id, body),
    );
  }

  @For(['cowshed'], 'Withdraw a pending request')
  @Post(':id/withdraw')
  @HttpCode(200)
  async withdraw(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
  ): Promise<RequestDetailDto> {
    return this.reader.detail(caller, await this.requests.withdraw(caller, id));
  }

  @For(['supervisor'], 'Approve or reject a pending request')
  @Post(':id/decision')
  @HttpCode(200)
  async decide(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: DecisionBody,
  ): Promise<RequestDetailDto> {
    return this.reader.detail(
      caller,
      await this.decisions.decide(caller, id, body),
    );
  }

  @For(
    ['supervisor'],
    'Move the scheduled deliveries, from today on, to another vendor',
  )
  @Post(':id/vendor')
  @HttpCode(200)
  async changeVendor(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: VendorChangeBody,
  ): Promise<RequestDetailDto> {
    return this.reader.detail(
      caller,
      await this.decisions.changeVendor(caller, id, body.vendorId),
    );
  }
}
